<resources>
    <string name="playback_channel">Reprodução</string>
    <string name="playback_stop">Parar</string>
</resources>
