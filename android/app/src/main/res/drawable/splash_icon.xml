<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later draw this at 288 dp, which leaves 96 dp for the mark. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/app_mark"
    android:inset="33.33%" />
