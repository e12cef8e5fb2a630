<?xml version="1.0" encoding="utf-8"?>
<!-- allowBackup="false" turns cloud backup off. From Android 12 it does not cover device transfer. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <!-- An include rule excludes everything else, so the log moves and the photos and keys do not. -->
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
