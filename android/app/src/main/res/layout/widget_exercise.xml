<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center_vertical"
    android:paddingTop="4dp">

    <ImageView
        android:id="@+id/exercise_stripe"
        android:layout_width="3dp"
        android:layout_height="14dp"
        android:importantForAccessibility="no"
        android:src="@drawable/widget_stripe" />

    <TextView
        android:id="@+id/exercise_name"
        style="@style/WidgetLine"
        android:layout_width="0dp"
        android:layout_marginHorizontal="6dp"
        android:layout_weight="1" />

    <TextView
        android:id="@+id/exercise_target"
        style="@style/WidgetLine"
        android:fontFeatureSettings="tnum" />
</LinearLayout>
