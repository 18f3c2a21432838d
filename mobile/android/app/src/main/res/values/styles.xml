<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
    <item name="colorAccent">@color/accent</item>
    <item name="colorPrimary">@color/screen_background</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:windowBackground">@color/screen_background</item>
  </style>
  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <!-- Android 12 and later draw the launcher icon on this color instead. -->
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/screen_background</item>
  </style>
</resources>
