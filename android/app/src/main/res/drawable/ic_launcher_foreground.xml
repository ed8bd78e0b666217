<!-- The wheel of web/icon.svg, inside an adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.67" android:scaleY="0.67">
        <path android:strokeColor="#FF7A59" android:strokeWidth="10" android:pathData="M55.22,19.02A35,35 0 0,1 79.95,77.48M77.85,79.62A35,35 0 0,1 19.04,55.71M19.02,52.71A35,35 0 0,1 52.31,19.04" />
        <path android:strokeColor="#FFC93C" android:strokeWidth="10" android:pathData="M54.77,32.01A22,22 0 0,1 67.90,36.95M70.09,39.00A22,22 0 0,1 75.89,51.77M75.99,54.77A22,22 0 0,1 71.05,67.90M69.00,70.09A22,22 0 0,1 56.22,75.89M53.23,75.99A22,22 0 0,1 40.09,71.05M37.91,69.00A22,22 0 0,1 32.11,56.22M32.01,53.22A22,22 0 0,1 36.95,40.09M39.00,37.90A22,22 0 0,1 51.78,32.11" />
        <path android:fillColor="#5FD69B" android:pathData="M45,54a9,9 0 1,0 18,0a9,9 0 1,0 -18,0" />
    </group>
</vector>
