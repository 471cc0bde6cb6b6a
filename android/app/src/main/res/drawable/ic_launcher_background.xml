<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="@color/accent" android:endColor="@color/accent_end" />
</shape>
