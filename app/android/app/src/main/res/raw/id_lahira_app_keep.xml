<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript names these, so the shrinker would drop them. Metro writes its own keep.xml. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification,@raw/urgent_alarm" />
