id: temperatures
suggestedFor: [casual, fine_dining, quick_service, cafe, other]
title:
  en: Safe temperatures
  es: Temperaturas seguras
description:
  en: Cooking, holding, cooling and reheating
  es: Cocción, conservación, enfriado y recalentado
topic:
  en: Temperatures
  es: Temperaturas
quizzes:
  - title:
      en: Cooking and holding
      es: Cocción y conservación
    questions:
      - statement:
          en: Sliced deli meat at 40°F is cold enough to stay in the prep cooler.
          es: Las carnes frías a 40°F están lo bastante frías para seguir en la mesa refrigerada.
        answer: true
        explanation:
          en: Cold food that needs temperature control is held at 41°F or below.
          es: Los alimentos fríos que necesitan control de temperatura se mantienen a 41°F o menos.
        section: 3-501.16(A)(2)
      - statement:
          en: Soup at 125°F is hot enough to stay on the steam table.
          es: Una sopa a 125°F está lo bastante caliente para seguir en el baño maría.
        answer: false
        explanation:
          en: Hold it at 135°F or above. At 125°F it feels hot, but bacteria can grow.
          es: Mantenla a 135°F o más. A 125°F se siente caliente, pero pueden crecer bacterias.
        section: 3-501.16(A)(1)
      - statement:
          en: A chicken breast is done when its thickest part reaches 155°F.
          es: Una pechuga de pollo está lista cuando su parte más gruesa llega a 155°F.
        answer: false
        explanation:
          en: Poultry needs 165°F. Keep cooking and check again.
          es: Las aves necesitan 165°F. Sigue cocinando y vuelve a medir.
        section: 3-401.11(A)(3)
      - statement:
          en: A ground beef patty is done after 17 seconds at 155°F.
          es: Una hamburguesa de res está lista tras 17 segundos a 155°F.
        answer: true
        explanation:
          en: Grinding spreads germs through the meat, so it needs 155°F for 17 seconds.
          es: Al moler la carne, los microbios se reparten por dentro. Por eso necesita 155°F durante 17 segundos.
        section: 3-401.11(A)(2)
      - statement:
          en: A salmon fillet is done after 15 seconds at 145°F.
          es: Un filete de salmón está listo tras 15 segundos a 145°F.
        answer: true
        explanation:
          en: Fish and intact cuts of meat need 145°F for 15 seconds.
          es: El pescado y los cortes enteros de carne necesitan 145°F durante 15 segundos.
        section: 3-401.11(A)(1)
      - statement:
          en: A stuffed pork chop cooks to the same temperature as a plain one.
          es: Una chuleta rellena se cocina a la misma temperatura que una sin relleno.
        answer: false
        explanation:
          en: Stuffed meat needs 165°F. A plain, intact chop needs 145°F for 15 seconds.
          es: La carne rellena necesita 165°F. Una chuleta entera sin relleno, 145°F durante 15 segundos.
        section: 3-401.11(A)(3)
      - statement:
          en: Vegetables cooked for the steam table must reach 135°F.
          es: Las verduras que se cocinan para el baño maría deben llegar a 135°F.
        answer: true
        explanation:
          en: Plant food that will be held hot is cooked to 135°F.
          es: Los alimentos vegetales que se mantendrán calientes se cocinan a 135°F.
        section: 3-401.13
      - statement:
          en: Raw fish cooked in a microwave is done at 145°F.
          es: El pescado crudo cocinado en microondas está listo a 145°F.
        answer: false
        explanation:
          en: Microwaves heat unevenly. Cook raw animal food to 165°F, then leave it covered for 2 minutes.
          es: El microondas calienta de forma desigual. Cocina los alimentos crudos de origen animal a 165°F y déjalos tapados 2 minutos.
        section: 3-401.12
  - title:
      en: Cooling and reheating
      es: Enfriar y recalentar
    questions:
      - statement:
          en: Cooked rice must cool from 135°F to 70°F within 2 hours.
          es: El arroz cocido debe bajar de 135°F a 70°F en un máximo de 2 horas.
        answer: true
        explanation:
          en: Bacteria grow fastest in this range. Shallow pans and ice baths speed up cooling.
          es: En ese rango las bacterias crecen más rápido. Usa bandejas poco profundas o un baño de hielo.
        section: 3-501.14(A)(1)
      - statement:
          en: A pot of chili has 8 hours in total to cool from 135°F to 41°F.
          es: Una olla de guiso tiene 8 horas en total para bajar de 135°F a 41°F.
        answer: false
        explanation:
          en: It has 6 hours in total, and must be down to 70°F within the first 2.
          es: Tiene 6 horas en total, y debe bajar a 70°F en las primeras 2.
        section: 3-501.14(A)(2)
      - statement:
          en: Yesterday's soup must be reheated to 145°F for the steam table.
          es: La sopa de ayer debe recalentarse a 145°F para el baño maría.
        answer: false
        explanation:
          en: Leftovers that will be held hot need 165°F for 15 seconds.
          es: Las sobras que se mantendrán calientes necesitan 165°F durante 15 segundos.
        section: 3-403.11(A)
      - statement:
          en: Reheating leftovers for hot holding may take up to 2 hours.
          es: Recalentar sobras para mantenerlas calientes puede tardar hasta 2 horas.
        answer: true
        explanation:
          en: Two hours is the limit, so reheat on the stove or in the oven first.
          es: El límite es de 2 horas, así que recalienta primero en la estufa o en el horno.
        section: 3-403.11(D)
      - statement:
          en: Frozen shrimp may be thawed under running water at 90°F.
          es: Los camarones se pueden descongelar bajo el chorro de agua a 90°F.
        answer: false
        explanation:
          en: The running water must be 70°F or below, or the outside warms up while the center is still frozen.
          es: El agua corriente debe estar a 70°F o menos. Si no, el exterior se calienta mientras el centro sigue congelado.
        section: 3-501.13(B)
      - statement:
          en: Potato salad made on Monday and kept at 41°F may be served through Sunday.
          es: Una ensalada de papa hecha el lunes y guardada a 41°F se puede servir hasta el domingo.
        answer: true
        explanation:
          en: It keeps for 7 days, and the day you make it is day 1.
          es: Dura 7 días, y el día en que la preparas es el día 1.
        section: 3-501.17(A)
      - statement:
          en: Tuna salad made from room-temperature cans has 6 hours to reach 41°F.
          es: Una ensalada de atún hecha con latas a temperatura ambiente tiene 6 horas para llegar a 41°F.
        answer: false
        explanation:
          en: Food made from room-temperature ingredients has 4 hours. Chill the cans first.
          es: Lo que se prepara con ingredientes a temperatura ambiente tiene 4 horas. Enfría antes las latas.
        section: 3-501.14(B)
      - statement:
          en: Canned ready-to-eat soup is hot enough for the steam table at 135°F.
          es: Una sopa de lata lista para comer ya puede ir al baño maría a 135°F.
        answer: true
        explanation:
          en: Commercially packaged ready-to-eat food needs 135°F. The 165°F rule is for leftovers.
          es: Los alimentos envasados de fábrica y listos para comer necesitan 135°F. Los 165°F son para las sobras.
        section: 3-403.11(C)
