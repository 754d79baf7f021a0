<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp" android:height="48dp"
    android:viewportWidth="32" android:viewportHeight="32">
    <path android:fillColor="@color/brand" android:pathData="M1,16 a15,15 0 0 0 30,0 a15,15 0 0 0 -30,0 Z" />
    <group android:translateX="4" android:translateY="4">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="@string/mark_path" />
    </group>
</vector>
