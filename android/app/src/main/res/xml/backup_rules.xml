<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. Keep the paths equal to those in data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="databases/" />
    <include domain="file" path="users/" />
</full-backup-content>
