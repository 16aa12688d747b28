<resources>
    <color name="page">#111214</color>
</resources>
