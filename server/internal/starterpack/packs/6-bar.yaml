id: bar
suggestedFor: [bar, casual, fine_dining]
title:
  en: Behind the bar
  es: Detrás de la barra
description:
  en: Responsible service, ice, glassware and classic drinks
  es: Servicio responsable, hielo, cristalería y bebidas clásicas
topic:
  en: Bar
  es: Bar
quizzes:
  - title:
      en: Responsible service
      es: Servicio responsable
    questions:
      - statement:
          en: Strong black coffee helps a guest sober up faster.
          es: Un café negro cargado ayuda a que el alcohol se baje más rápido.
        answer: false
        explanation:
          en: Coffee makes a guest more alert but just as impaired. Sobering up takes time.
          es: El café despierta, pero no reduce el efecto del alcohol. Eso requiere tiempo.
      - statement:
          en: A 12 oz beer at 5% holds about as much alcohol as a 1.5 oz shot at 40%.
          es: Una cerveza de 12 oz al 5% tiene tanto alcohol como un trago de 1.5 oz al 40%.
        answer: true
        explanation:
          en: Each holds 0.6 oz of pure alcohol and counts as one drink.
          es: Cada uno tiene 0.6 oz de alcohol puro y cuenta como una bebida.
      - statement:
          en: Alcohol takes effect faster on an empty stomach.
          es: El alcohol hace efecto más rápido con el estómago vacío.
        answer: true
        explanation:
          en: Food slows absorption, so offer something to eat.
          es: La comida retrasa la absorción, así que ofrece algo de comer.
      - statement:
          en: A whiskey labeled 100 proof in the US is 80% alcohol.
          es: En EE. UU., un whisky de 100 proof tiene 80% de alcohol.
        answer: false
        explanation:
          en: US proof is twice the percentage, so 100 proof is 50%.
          es: El proof es el doble del porcentaje, así que 100 proof es 50%.
      - statement:
          en: A guest's blood alcohol can keep rising after the last drink.
          es: El alcohol en la sangre puede seguir subiendo después del último trago.
        answer: true
        explanation:
          en: Alcohol in the stomach is still being absorbed. A guest who seems fine now may not be later.
          es: El alcohol del estómago se sigue absorbiendo. Alguien que se ve bien ahora puede no estarlo después.
      - statement:
          en: Two guests who drank the same amount are equally impaired.
          es: Dos clientes que bebieron lo mismo están igual de afectados.
        answer: false
        explanation:
          en: Body size, food and medication change the effect. Watch behavior as well as the count.
          es: El peso, la comida y los medicamentos cambian el efecto. Observa la conducta además de contar bebidas.
      - statement:
          en: A guest who passes out and cannot be woken should be left to sleep it off.
          es: A un cliente que se desmaya y no despierta hay que dejarlo dormir.
        answer: false
        explanation:
          en: It may be alcohol poisoning. Call 911, turn them on their side and stay with them.
          es: Puede ser una intoxicación. Llama al 911, ponlo de lado y quédate con él.
      - statement:
          en: One cocktail can count as two or more drinks.
          es: Un solo cóctel puede contar como dos bebidas o más.
        answer: true
        explanation:
          en: Count the alcohol in the recipe. A martini with 3 oz of gin is about two drinks.
          es: Cuenta el alcohol de la receta. Un martini con 3 oz de ginebra equivale a unas dos bebidas.
  - title:
      en: Bar basics
      es: Lo básico de la barra
    questions:
      - statement:
          en: A clean pint glass makes a good ice scoop during a rush.
          es: Un vaso de vidrio limpio sirve para sacar hielo en hora pico.
        answer: false
        explanation:
          en: Glass chips are invisible in ice. Use a scoop with a handle.
          es: Las astillas de vidrio no se ven en el hielo. Usa una pala con mango.
      - statement:
          en: When a glass breaks over the ice well, all of the ice has to go.
          es: Si un vaso se rompe sobre la hielera, hay que tirar todo el hielo.
        answer: true
        explanation:
          en: You cannot find each shard. Empty the well, clean it and refill it.
          es: Es imposible encontrar cada astilla. Vacía la hielera, límpiala y vuelve a llenarla.
      - statement:
          en: Ice that chilled beer bottles can go into cocktails afterward.
          es: El hielo que enfrió botellas de cerveza puede usarse luego en cócteles.
        answer: false
        explanation:
          en: Bottles carry dirt from crates and hands. Ice for drinks is food, so keep it separate.
          es: Las botellas traen suciedad de cajas y manos. El hielo para bebidas es un alimento y va aparte.
      - statement:
          en: A classic whiskey sour can be a risk for a guest with an egg allergy.
          es: Un whisky sour clásico puede ser un riesgo para alguien con alergia al huevo.
        answer: true
        explanation:
          en: Its foam is often egg white, which also stays in the shaker.
          es: Su espuma suele ser clara de huevo, que además queda en la coctelera.
      - statement:
          en: A classic daiquiri is made with vodka, lime juice and sugar.
          es: El daiquirí clásico se prepara con vodka, jugo de limón y azúcar.
        answer: false
        explanation:
          en: The spirit in a daiquiri is rum.
          es: El daiquirí se prepara con ron.
      - statement:
          en: A Negroni is made with gin, Campari and sweet vermouth.
          es: El negroni se prepara con ginebra, Campari y vermut dulce.
        answer: true
        explanation:
          en: Equal parts, stirred over ice, with an orange garnish.
          es: En partes iguales, mezclado con hielo y decorado con naranja.
      - statement:
          en: An open bottle of vermouth belongs in the fridge.
          es: Una botella abierta de vermut se guarda en el refrigerador.
        answer: true
        explanation:
          en: Vermouth is a wine, and goes stale quickly when it is left warm.
          es: El vermut es un vino y se estropea pronto fuera del frío.
      - statement:
          en: Bubbles clinging to the inside of a beer glass show that it is clean.
          es: Las burbujas pegadas al interior de un vaso de cerveza indican que está limpio.
        answer: false
        explanation:
          en: Bubbles cling to grease and residue. Wash the glass again.
          es: Las burbujas se pegan a la grasa y los residuos. Vuelve a lavar el vaso.
