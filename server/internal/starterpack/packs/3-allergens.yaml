id: allergens
suggestedFor: [casual, fine_dining, quick_service, cafe, bar, other]
title:
  en: Allergens
  es: Alérgenos
description:
  en: The major allergens, where they hide and how to serve safely
  es: Los alérgenos principales, dónde se esconden y cómo servir con seguridad
topic:
  en: Allergens
  es: Alérgenos
quizzes:
  - title:
      en: Know your allergens
      es: Conoce los alérgenos
    questions:
      - statement:
          en: Sesame is one of the nine major food allergens.
          es: El ajonjolí es uno de los nueve alérgenos principales.
        answer: true
        explanation:
          en: The nine are milk, egg, fish, crustaceans, tree nuts, wheat, peanuts, soy and sesame.
          es: Los nueve son leche, huevo, pescado, crustáceos, nueces de árbol, trigo, maní, soya y ajonjolí.
        section: 1-201.10
      - statement:
          en: Corn is one of the nine major food allergens.
          es: El maíz es uno de los nueve alérgenos principales.
        answer: false
        explanation:
          en: Wheat is the one grain on the list. Take a corn allergy just as seriously.
          es: El trigo es el único cereal de la lista. Aun así, toma igual de en serio una alergia al maíz.
        section: 1-201.10
      - statement:
          en: Peanuts and almonds count as the same major allergen.
          es: El maní y las almendras cuentan como el mismo alérgeno principal.
        answer: false
        explanation:
          en: Peanuts and tree nuts are listed separately. Ask the guest which they react to.
          es: El maní y las nueces de árbol son alérgenos distintos. Pregunta al cliente cuál le afecta.
        section: 1-201.10
      - statement:
          en: Classic Caesar dressing is a risk for a guest with a fish allergy.
          es: El aderezo César clásico es un riesgo para alguien con alergia al pescado.
        answer: true
        explanation:
          en: It is made with anchovies, and usually with egg and cheese too.
          es: Lleva anchoas y, por lo general, también huevo y queso.
      - statement:
          en: Regular soy sauce is a risk for a guest with a wheat allergy.
          es: La salsa de soya común es un riesgo para alguien con alergia al trigo.
        answer: true
        explanation:
          en: Most soy sauce is brewed with wheat. Read the label.
          es: Casi toda la salsa de soya se elabora con trigo. Lee la etiqueta.
      - statement:
          en: Lactose-free milk suits a guest with a milk allergy.
          es: La leche deslactosada sirve para alguien con alergia a la leche.
        answer: false
        explanation:
          en: The allergy is to milk protein, which lactose-free milk still contains.
          es: La alergia es a la proteína de la leche, y la deslactosada todavía la contiene.
      - statement:
          en: Traditional hummus contains a major allergen.
          es: El hummus tradicional contiene un alérgeno principal.
        answer: true
        explanation:
          en: It is made with tahini, which is ground sesame.
          es: Se hace con tahini, que es ajonjolí molido.
      - statement:
          en: The main allergen in classic mayonnaise is milk.
          es: El principal alérgeno de la mayonesa clásica es la leche.
        answer: false
        explanation:
          en: It is egg. Mayonnaise looks creamy because egg yolk binds the oil.
          es: Es el huevo. La mayonesa se ve cremosa porque la yema liga el aceite.
  - title:
      en: Serving a guest with an allergy
      es: Atender a un cliente con alergia
    questions:
      - statement:
          en: Picking the walnuts off a salad makes it fit for a guest with a nut allergy.
          es: Quitarle las nueces a una ensalada la hace apta para alguien alérgico a ellas.
        answer: false
        explanation:
          en: Traces stay behind and can cause a reaction. Make a new salad with clean tools.
          es: Quedan restos que pueden causar una reacción. Prepara otra con utensilios limpios.
      - statement:
          en: Fries cooked in the same oil as shrimp can trigger a shellfish allergy.
          es: Las papas fritas en el mismo aceite que los camarones pueden causar una reacción alérgica.
        answer: true
        explanation:
          en: Shrimp protein stays in the oil and coats whatever is fried next.
          es: La proteína del camarón queda en el aceite y pasa a lo que se fría después.
      - statement:
          en: The heat of the grill destroys allergens left by the last order.
          es: El calor de la parrilla destruye los alérgenos del pedido anterior.
        answer: false
        explanation:
          en: Heat kills germs, but allergens survive it. Use a clean pan.
          es: El calor mata microbios, pero los alérgenos lo resisten. Usa un sartén limpio.
      - statement:
          en: A guest whose throat tightens after eating needs a 911 call right away.
          es: Si a un cliente se le cierra la garganta al comer, hay que llamar al 911 de inmediato.
        answer: true
        explanation:
          en: It may be anaphylaxis, which can kill within minutes. Call first, then get the manager.
          es: Puede ser anafilaxia, que puede matar en minutos. Llama primero y luego avisa al encargado.
      - statement:
          en: Guests must be told in writing about major allergens in unpackaged food.
          es: Hay que informar por escrito de los alérgenos principales en la comida sin empacar.
        answer: true
        explanation:
          en: A note on the menu or a sign does this. Know where yours is.
          es: Sirve una nota en el menú o un letrero. Ubica dónde está el de tu restaurante.
        section: 3-602.12(C)
      - statement:
          en: A guest whose past reactions were mild can count on the next being mild too.
          es: Quien ha tenido reacciones leves puede confiar en que la próxima también lo será.
        answer: false
        explanation:
          en: Past reactions do not predict the next. Treat each allergy as serious.
          es: Las reacciones pasadas no predicen la siguiente. Trata cada alergia como algo serio.
      - statement:
          en: An allergy order should be carried to the table apart from the other plates.
          es: Un pedido con alergia debe llevarse a la mesa aparte de los demás platos.
        answer: true
        explanation:
          en: Carrying it separately prevents contact and mix-ups.
          es: Llevarlo aparte evita el contacto y las confusiones.
      - statement:
          en: An allergic reaction starts with a rash, so clear skin rules one out.
          es: Una reacción alérgica empieza con ronchas, así que sin ronchas queda descartada.
        answer: false
        explanation:
          en: Wheezing, vomiting, swelling or dizziness can come with no rash.
          es: Puede haber falta de aire, vómito, hinchazón o mareo sin ninguna roncha.
