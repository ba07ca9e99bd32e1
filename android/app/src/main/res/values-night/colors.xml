<resources>
    <color name="primary">#FF5E80</color>
    <color name="background">#010101</color>
</resources>
