<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="Theme.Lahira" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <!-- Some makers darken light apps by force, which would change the warning colours. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- Colours the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/accent</item>
        <!-- Our fields draw their own border, so Android's underline goes. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Lahira.Launch" parent="Theme.SplashScreen.IconBackground">
        <item name="windowSplashScreenBackground">@color/page</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/logo_ground</item>
        <item name="postSplashScreenTheme">@style/Theme.Lahira</item>
    </style>
</resources>
