<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript names this icon, so the shrinker would drop it. Metro writes its own keep.xml. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
