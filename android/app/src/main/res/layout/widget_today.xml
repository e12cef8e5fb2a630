<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="14dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center_vertical">

        <TextView
            android:id="@+id/widget_overline"
            style="@style/WidgetLine"
            android:layout_width="0dp"
            android:layout_weight="1"
            android:letterSpacing="0.12"
            android:text="@string/app_name"
            android:textAllCaps="true"
            android:textColor="@color/action"
            android:textSize="11sp" />

        <ImageView
            android:layout_width="24dp"
            android:layout_height="18dp"
            android:importantForAccessibility="no"
            android:src="@drawable/logo_mark" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetLine"
        android:text="@string/widget_unavailable_title"
        android:textSize="22sp" />

    <LinearLayout
        android:id="@+id/widget_exercises"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:gravity="bottom"
        android:orientation="vertical" />

    <TextView
        android:id="@+id/widget_message"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:text="@string/widget_unavailable_message"
        android:textColor="@color/text_secondary"
        android:textSize="13sp" />
</LinearLayout>
