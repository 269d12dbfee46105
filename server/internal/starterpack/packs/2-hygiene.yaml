id: hygiene
suggestedFor: [casual, fine_dining, quick_service, cafe, bar, other]
title:
  en: Personal hygiene
  es: Higiene personal
description:
  en: Hands, gloves, illness and cross-contamination
  es: Manos, guantes, enfermedad y contaminación cruzada
topic:
  en: Hygiene
  es: Higiene
quizzes:
  - title:
      en: Hands and gloves
      es: Manos y guantes
    questions:
      - statement:
          en: A proper handwash takes at least 20 seconds.
          es: Un buen lavado de manos dura al menos 20 segundos.
        answer: true
        explanation:
          en: Wetting, soaping, scrubbing and rinsing take 20 seconds or more.
          es: Mojar, enjabonar, frotar y enjuagar lleva 20 segundos o más.
        section: 2-301.12(A)
      - statement:
          en: Scrubbing with soap should take about 5 seconds of a handwash.
          es: Frotar con jabón debe ocupar unos 5 segundos del lavado de manos.
        answer: false
        explanation:
          en: Scrub for at least 10 to 15 seconds, between the fingers and under the nails too.
          es: Frota al menos de 10 a 15 segundos, también entre los dedos y bajo las uñas.
        section: 2-301.12(B)
      - statement:
          en: Hand sanitizer works as well as soap and water on greasy hands.
          es: El gel antibacterial funciona igual que el agua y el jabón en manos con grasa.
        answer: false
        explanation:
          en: Grease shields germs from sanitizer. Wash with soap and water.
          es: La grasa protege a los microbios del gel. Lávate con agua y jabón.
      - statement:
          en: Going from portioning chicken to slicing bread calls for new gloves.
          es: Pasar de porcionar pollo a rebanar pan requiere guantes nuevos.
        answer: true
        explanation:
          en: A pair of single-use gloves covers one task. Wash your hands before the next pair.
          es: Un par de guantes desechables sirve para una sola tarea. Lávate las manos antes de ponerte otro.
        section: 3-304.15(A)
      - statement:
          en: You may wear a plain wedding band while preparing food.
          es: Puedes usar un anillo de boda liso mientras preparas alimentos.
        answer: true
        explanation:
          en: A plain ring is the one piece of jewelry allowed on hands and arms.
          es: Un anillo liso es la única joya permitida en manos y brazos.
        section: 2-303.11
      - statement:
          en: You may wear a waterproof watch while preparing food.
          es: Puedes usar un reloj impermeable mientras preparas alimentos.
        answer: false
        explanation:
          en: Watches and bracelets trap dirt. Take them off before you start.
          es: Los relojes y las pulseras acumulan suciedad. Quítatelos antes de empezar.
        section: 2-303.11
      - statement:
          en: A hand sink whose water tops out at 70°F meets the standard.
          es: Un lavamanos cuya agua llega como máximo a 70°F cumple la norma.
        answer: false
        explanation:
          en: A hand sink must be able to supply water of at least 85°F. Report one that stays cold.
          es: El lavamanos debe poder dar agua a 85°F o más. Avisa si sale fría.
        section: 5-202.12(A)
      - statement:
          en: Checking your phone during prep is a reason to wash your hands again.
          es: Revisar el celular durante la preparación es motivo para volver a lavarte las manos.
        answer: true
        explanation:
          en: Phones collect germs from everywhere they have been, and pass them back to your hands.
          es: El celular junta microbios de todas partes y los devuelve a tus manos.
  - title:
      en: Illness and contamination
      es: Enfermedad y contaminación
    questions:
      - statement:
          en: After vomiting, you can return to work once you have felt fine for 12 hours.
          es: Después de vomitar, puedes volver al trabajo tras sentirte bien 12 horas.
        answer: false
        explanation:
          en: With no diagnosis, you need 24 hours without symptoms, or medical documentation.
          es: Sin diagnóstico, necesitas 24 horas sin síntomas o un justificante médico.
        section: 2-201.13(A)(1)
      - statement:
          en: A cook can spread a stomach virus after the symptoms have stopped.
          es: Un cocinero puede contagiar un virus estomacal cuando ya no tiene síntomas.
        answer: true
        explanation:
          en: People carry viruses such as norovirus for days after they feel better. Careful handwashing still matters.
          es: Virus como el norovirus siguen en el cuerpo días después de la mejoría. Sigue lavándote bien las manos.
      - statement:
          en: Food that can make a guest sick gives itself away by its smell.
          es: La comida que puede enfermar a un cliente se delata por su olor.
        answer: false
        explanation:
          en: Most germs that cause illness change neither smell nor taste. Trust the label and the thermometer.
          es: La mayoría de los microbios que enferman no cambian el olor ni el sabor. Confía en la etiqueta y el termómetro.
      - statement:
          en: In the walk-in, raw chicken belongs on a shelf below the lettuce.
          es: En el cuarto frío, el pollo crudo va en un estante más bajo que la lechuga.
        answer: true
        explanation:
          en: Drips fall downward, so food that will not be cooked goes on top.
          es: Los jugos gotean hacia abajo, así que lo que no se va a cocinar va arriba.
      - statement:
          en: Rinsing raw chicken in the sink lowers the risk of illness.
          es: Enjuagar el pollo crudo en el fregadero reduce el riesgo de enfermedad.
        answer: false
        explanation:
          en: Rinsing splashes germs around the sink. Cooking is what kills them.
          es: Al enjuagarlo salpicas microbios alrededor. Lo que los mata es la cocción.
      - statement:
          en: A bandaged cut on your finger should be covered with a glove as well.
          es: Una cortada vendada en el dedo debe cubrirse además con un guante.
        answer: true
        explanation:
          en: The glove keeps the bandage and the germs from the cut out of the food.
          es: El guante evita que la venda y los microbios de la herida lleguen a la comida.
      - statement:
          en: Freezing ground beef overnight kills the bacteria in it.
          es: Congelar la carne molida durante la noche mata sus bacterias.
        answer: false
        explanation:
          en: Freezing pauses bacteria. They grow again once the meat thaws.
          es: El congelador frena las bacterias. Vuelven a crecer cuando la carne se descongela.
      - statement:
          en: Cut melon is riskier at room temperature than whole melon.
          es: El melón cortado es más riesgoso a temperatura ambiente que el entero.
        answer: true
        explanation:
          en: The knife carries germs from the rind to the moist flesh. Keep cut melon cold.
          es: El cuchillo lleva microbios de la cáscara a la pulpa húmeda. Mantén frío el melón cortado.
