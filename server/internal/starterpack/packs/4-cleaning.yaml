id: cleaning
suggestedFor: [casual, fine_dining, quick_service, cafe, other]
title:
  en: Cleaning and storage
  es: Limpieza y almacenamiento
description:
  en: Dishes, surfaces, deliveries and the storeroom
  es: Loza, superficies, entregas y almacén
topic:
  en: Cleaning
  es: Limpieza
quizzes:
  - title:
      en: Clean and sanitize
      es: Limpiar y desinfectar
    questions:
      - statement:
          en: A cutting board should be washed and rinsed before it is sanitized.
          es: Una tabla de cortar debe lavarse y enjuagarse antes de desinfectarla.
        answer: true
        explanation:
          en: Food and soap left on the board stop sanitizer from working.
          es: Los restos de comida y jabón impiden que el desinfectante actúe.
      - statement:
          en: A meat slicer in constant use must be cleaned every 8 hours.
          es: Una rebanadora de carne en uso continuo debe limpiarse cada 8 horas.
        answer: false
        explanation:
          en: Clean it at least every 4 hours, like other surfaces that touch perishable food.
          es: Límpiala al menos cada 4 horas, como las demás superficies que tocan alimentos perecederos.
        section: 4-602.11(C)
      - statement:
          en: Water at 115°F is warm enough for washing dishes by hand.
          es: El agua a 115°F está lo bastante caliente para lavar la loza a mano.
        answer: true
        explanation:
          en: Wash water must be at least 110°F, or what the detergent label says.
          es: El agua de lavado debe estar a 110°F o más, o según indique la etiqueta del detergente.
        section: 4-501.19
      - statement:
          en: Soaking a pan for 30 seconds in water at 140°F sanitizes it.
          es: Sumergir un sartén 30 segundos en agua a 140°F lo desinfecta.
        answer: false
        explanation:
          en: Sanitizing by hand with hot water takes 171°F for 30 seconds.
          es: Para desinfectar a mano con agua caliente se necesitan 171°F durante 30 segundos.
        section: 4-501.111, 4-703.11(A)
      - statement:
          en: Sanitized plates should be dried with a clean towel.
          es: Los platos desinfectados deben secarse con un trapo limpio.
        answer: false
        explanation:
          en: Let them air-dry. A towel moves germs from plate to plate.
          es: Déjalos secar al aire. El trapo pasa microbios de un plato a otro.
      - statement:
          en: Sanitizer in a bucket gets weaker as the shift goes on.
          es: El desinfectante de la cubeta pierde fuerza conforme avanza el turno.
        answer: true
        explanation:
          en: Food scraps and time use it up. Check it with a test strip and replace it.
          es: Los restos de comida y el tiempo lo agotan. Revísalo con una tira reactiva y cámbialo.
      - statement:
          en: A serving spoon may rest in water at 140°F between uses.
          es: Una cuchara de servir puede quedarse en agua a 140°F entre usos.
        answer: true
        explanation:
          en: Utensils in use may rest in water of at least 135°F.
          es: Los utensilios en uso pueden quedarse en agua a 135°F o más.
        section: 3-304.12(F)
      - statement:
          en: Adding ammonia cleaner to bleach makes a stronger sanitizer.
          es: Agregar limpiador con amoníaco al cloro da un desinfectante más fuerte.
        answer: false
        explanation:
          en: It makes a toxic gas. Use each chemical on its own, as its label says.
          es: Produce un gas tóxico. Usa cada producto por separado, como indica su etiqueta.
  - title:
      en: Receiving and storage
      es: Recepción y almacén
    questions:
      - statement:
          en: A shelf 4 inches off the floor is high enough for sacks of flour.
          es: Un estante a 4 pulgadas del piso tiene altura suficiente para los sacos de harina.
        answer: false
        explanation:
          en: Store food at least 6 inches off the floor.
          es: Guarda los alimentos al menos a 6 pulgadas del piso.
        section: 3-305.11(A)
      - statement:
          en: Raw eggs may be accepted from a truck whose air is at 44°F.
          es: Se pueden aceptar huevos crudos de un camión con el aire a 44°F.
        answer: true
        explanation:
          en: Raw eggs must arrive in air at 45°F or below.
          es: Los huevos crudos deben llegar con el aire a 45°F o menos.
        section: 3-202.11(C)
      - statement:
          en: Oyster tags may be thrown out 30 days after the last oyster is served.
          es: Las etiquetas de las ostras se pueden tirar 30 días después de servir la última.
        answer: false
        explanation:
          en: Keep shellfish tags for 90 days, so that an illness can be traced to its source.
          es: Guárdalas 90 días para poder rastrear el origen de una enfermedad.
        section: 3-203.12
      - statement:
          en: Chicken salad that will be kept for two days needs a date mark.
          es: Una ensalada de pollo que se guardará dos días necesita etiqueta con fecha.
        answer: true
        explanation:
          en: Perishable ready-to-eat food is date-marked when it is kept beyond 24 hours.
          es: Los alimentos perecederos listos para comer llevan fecha si se guardan más de 24 horas.
        section: 3-501.17(A)
      - statement:
          en: A new delivery of milk goes in front of the cartons already on the shelf.
          es: La leche recién entregada va delante de la que ya estaba en el estante.
        answer: false
        explanation:
          en: The earliest date goes in front, so that it is used first.
          es: La fecha más próxima va delante para que se use primero.
      - statement:
          en: Large ice crystals on frozen fish suggest that it thawed on the way.
          es: Los cristales grandes de hielo en el pescado congelado sugieren que se descongeló en el camino.
        answer: true
        explanation:
          en: They form when food thaws and freezes again. Show the manager before you sign.
          es: Se forman cuando algo se descongela y vuelve a congelarse. Avisa al encargado antes de firmar.
      - statement:
          en: A Fahrenheit food thermometer that reads 4°F too high is accurate enough.
          es: Un termómetro Fahrenheit para alimentos que marca 4°F de más es lo bastante preciso.
        answer: false
        explanation:
          en: It must be accurate to within 2°F. Calibrate or replace it.
          es: Su error no debe pasar de 2°F. Calíbralo o cámbialo.
        section: 4-203.11(B)
      - statement:
          en: A can with a bulging lid should be rejected even before its use-by date.
          es: Una lata con la tapa abombada debe rechazarse aunque no haya caducado.
        answer: true
        explanation:
          en: Bulging can mean that dangerous bacteria are growing inside. Do not open or taste it.
          es: Puede indicar que dentro crecen bacterias peligrosas. No la abras ni la pruebes.
