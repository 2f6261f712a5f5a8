<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/logo.svg by scripts/buildIcons.mjs. -->
<color xmlns:android="http://schemas.android.com/apk/res/android" android:color="#141518" />
