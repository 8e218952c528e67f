<!-- Android 12 and later draw their own splash screen from the launcher icon. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item
        android:width="100dp"
        android:height="100dp"
        android:drawable="@mipmap/ic_launcher"
        android:gravity="center" />
</layer-list>
