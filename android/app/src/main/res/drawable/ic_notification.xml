<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:pathData="M24,4 a20,20 0 1,1 0,40 H6 a2,2 0 0,1 -2,-2 V24 A20,20 0 0,1 24,4 Z M16,32 v-5 M24,32 V21.5 M32,32 V16"
        android:strokeWidth="4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
