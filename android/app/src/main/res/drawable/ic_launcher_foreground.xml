<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M19.5,14.5H52.5V58l-5.5,-4l-5.5,4l-5.5,-4l-5.5,4l-5.5,-4l-5.5,4Z M25.5,38a2,2 0 0 1 2,-2h1a2,2 0 0 1 2,2v6a2,2 0 0 1 -2,2h-1a2,2 0 0 1 -2,-2Z M33.5,32a2,2 0 0 1 2,-2h1a2,2 0 0 1 2,2v12a2,2 0 0 1 -2,2h-1a2,2 0 0 1 -2,-2Z M41.5,24.5a2,2 0 0 1 2,-2h1a2,2 0 0 1 2,2v19.5a2,2 0 0 1 -2,2h-1a2,2 0 0 1 -2,-2Z" />
    </group>
</vector>
