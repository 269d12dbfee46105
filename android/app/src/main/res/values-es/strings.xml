<resources>
    <string name="training_channel_name">Quizzes y novedades del equipo</string>
</resources>
