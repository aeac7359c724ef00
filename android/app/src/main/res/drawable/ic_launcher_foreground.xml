<?xml version="1.0" encoding="utf-8"?>
<!-- The strokes of src/assets/mark.svg. Its 96 units span the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="24"
        android:translateY="24">
        <path
            android:pathData="M66,32 L55,22 H35 a7,7 0 0,0 -7,7 v38 a7,7 0 0,0 7,7 h26 a7,7 0 0,0 7,-7 V60 M42,52 l8,8 l18,-17"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
    </group>
</vector>
