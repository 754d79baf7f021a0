<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="48" android:viewportHeight="48">
    <group android:translateX="12" android:translateY="12">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="@string/mark_path" />
    </group>
</vector>
