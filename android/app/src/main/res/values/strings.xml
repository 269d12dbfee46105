<resources>
    <string name="app_name" translatable="false">Truebite</string>
    <string name="training_channel_name">Quizzes and team news</string>
</resources>
