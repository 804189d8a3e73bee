<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <!-- A self-hosted service may use a private CA that the user has installed. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
