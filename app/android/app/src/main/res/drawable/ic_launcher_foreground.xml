<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- Fits four tiles of 100 units into the 66 dp circle that no launcher mask clips. -->
    <group
        android:scaleX="0.3"
        android:scaleY="0.3"
        android:translateX="24"
        android:translateY="24">
        <path
            android:fillColor="@color/tile_green"
            android:pathData="M0 100A100 100 0 0 1 100 0V100Z" />
        <path
            android:fillColor="@color/tile_yellow"
            android:fillType="evenOdd"
            android:pathData="M118 50a32 32 0 1 0 64 0a32 32 0 1 0 -64 0M127 50a23 23 0 1 0 46 0a23 23 0 1 0 -46 0M136 50a14 14 0 1 0 28 0a14 14 0 1 0 -28 0" />
        <path
            android:pathData="M27 152L43 168L74 134"
            android:strokeColor="@color/tile_light_green"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="11" />
        <path
            android:pathData="M125 132H175M125 150H175M125 168H152"
            android:strokeColor="@color/tile_dark_green"
            android:strokeLineCap="round"
            android:strokeWidth="9" />
    </group>
</vector>
