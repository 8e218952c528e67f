<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/tile_dark_green"
        android:pathData="M0 0H108V108H0Z" />
    <path
        android:fillColor="@color/tile_light_green"
        android:pathData="M0 0H54V54H0Z" />
    <path
        android:fillColor="@color/tile_yellow"
        android:pathData="M54 54H108V108H54Z" />
</vector>
