<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/logo.svg by scripts/buildIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:scaleX="0.58"
        android:scaleY="0.58">
        <path
            android:pathData="M48 22a26 26 0 1 0 26 26v26"
            android:strokeColor="#4C8DF6"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="9" />
        <path
            android:fillColor="#ECEDEF"
            android:pathData="M61.4 29.6a5 5 0 1 0 10 0a5 5 0 1 0 -10 0z" />
    </group>
</vector>
