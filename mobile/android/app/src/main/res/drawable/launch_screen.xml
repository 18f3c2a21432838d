<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/screen_background" />
  <item>
    <bitmap android:gravity="center" android:src="@drawable/launch_logo" />
  </item>
</layer-list>
