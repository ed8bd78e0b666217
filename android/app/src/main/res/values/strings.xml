<resources>
    <string name="app_name" translatable="false">Brazilian Drums</string>
    <string name="playback_channel">Playback</string>
    <string name="playback_stop">Stop</string>
</resources>
