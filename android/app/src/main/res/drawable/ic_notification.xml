<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M9.6,6.4 a2.4,2.4 0 1 1 3.5,2.1 c-0.7,0.4 -1.1,0.9 -1.1,1.7 v0.5 l8.6,6.1 c1,0.7 0.5,2.2 -0.7,2.2 H4.1 c-1.2,0 -1.7,-1.5 -0.7,-2.2 l8.6,-6.1"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
