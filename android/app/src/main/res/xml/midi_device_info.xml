<?xml version="1.0" encoding="utf-8"?>
<!-- The product must equal VirtualMidiService.PRODUCT, by which the app recognises its own device. -->
<devices>
    <device
        name="Brazilian Drums"
        manufacturer="Brazilian Drums"
        product="Brazilian Drums">
        <input-port name="Input" />
        <output-port name="Output" />
    </device>
</devices>
