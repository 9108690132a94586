<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="starladle://search{?q}" />
      <parameter android:name="thing.name" android:key="q" android:required="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="starladle://search" />
    </intent>
  </capability>

  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <shortcut-fulfillment>
      <parameter android:name="feature" />
    </shortcut-fulfillment>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="starladle://search" />
    </intent>
  </capability>

  <shortcut
    android:enabled="true"
    android:icon="@drawable/route_search_shortcut"
    android:shortcutId="search"
    android:shortcutLongLabel="@string/route_search_label"
    android:shortcutShortLabel="@string/route_search_short_label">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="starladle://search"
      android:targetClass="{{packageName}}.MainActivity"
      android:targetPackage="{{packageName}}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/route_search_synonyms" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:enabled="true"
    android:icon="@drawable/route_ask_shortcut"
    android:shortcutId="ask"
    android:shortcutLongLabel="@string/route_ask_label"
    android:shortcutShortLabel="@string/route_ask_short_label">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="starladle://ask"
      android:targetClass="{{packageName}}.MainActivity"
      android:targetPackage="{{packageName}}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/route_ask_synonyms" />
    </capability-binding>
  </shortcut>
</shortcuts>
