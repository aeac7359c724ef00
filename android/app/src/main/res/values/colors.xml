<resources>
    <color name="bootsplash_background">#06403f</color>
</resources>
