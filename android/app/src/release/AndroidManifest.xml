<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- MediaPipe would send usage figures, and react-native-fs asks for shared storage. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
    <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" tools:node="remove" />
    <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE" tools:node="remove" />

    <!-- ACCESS_NETWORK_STATE is left alone. It sends nothing, and from Android 14 a library that
         schedules a network job without it brings the app down. -->
</manifest>
