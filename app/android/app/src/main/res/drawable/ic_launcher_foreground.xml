<!-- The mark of src/assets/logo.svg, inside an adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="18"
        android:translateY="18">
        <path
            android:pathData="M20,19 V34 A19,19 0 0 0 39,53 H53 M33,41 C39,42 44.5,39.5 47,33.5"
            android:strokeColor="#FAF7F2"
            android:strokeLineCap="round"
            android:strokeWidth="5.5" />
        <path
            android:fillColor="#FAF7F2"
            android:pathData="M43,22.5 a5.5,5.5 0 1 0 11,0 a5.5,5.5 0 1 0 -11,0 Z" />
    </group>
</vector>
