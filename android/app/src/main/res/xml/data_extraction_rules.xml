<?xml version="1.0" encoding="utf-8"?>
<!-- Only journals and logos are copied: never the session token or the install marker. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="databases/" />
        <include domain="file" path="users/" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="databases/" />
        <include domain="file" path="users/" />
    </device-transfer>
</data-extraction-rules>
