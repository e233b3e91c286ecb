<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="30"
        android:translateY="30">
        <path
            android:pathData="M24,4 a20,20 0 1,1 0,40 H6 a2,2 0 0,1 -2,-2 V24 A20,20 0 0,1 24,4 Z M16,32 v-5 M24,32 V21.5 M32,32 V16"
            android:strokeWidth="3.6"
            android:strokeColor="@color/launcher_mark"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
