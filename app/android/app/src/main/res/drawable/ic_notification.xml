<!-- The mark of src/assets/logo.svg, filling a status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:translateX="-12"
        android:translateY="-12">
        <path
            android:pathData="M20,19 V34 A19,19 0 0 0 39,53 H53 M33,41 C39,42 44.5,39.5 47,33.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M43,22.5 a5.5,5.5 0 1 0 11,0 a5.5,5.5 0 1 0 -11,0 Z" />
    </group>
</vector>
