<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Only a debug build uses the network, to load its JavaScript. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
