<resources>
    <color name="accent">#077371</color>
    <color name="bootsplash_background">#06403f</color>
    <color name="ic_launcher_background">#0a9f9d</color>
</resources>
