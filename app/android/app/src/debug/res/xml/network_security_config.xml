<network-security-config>
    <!-- Metro and the development API speak plain HTTP. -->
    <base-config cleartextTrafficPermitted="true" />
</network-security-config>
