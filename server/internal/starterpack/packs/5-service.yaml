id: service
suggestedFor: [casual, fine_dining, cafe]
title:
  en: Table service
  es: Servicio en mesa
description:
  en: Handling tableware, looking after guests and a safe floor
  es: Manejo de la vajilla, atención al cliente y un salón seguro
topic:
  en: Service
  es: Servicio
quizzes:
  - title:
      en: At the table
      es: En la mesa
    questions:
      - statement:
          en: Unwrapped forks and spoons are picked up by their handles.
          es: Los tenedores y las cucharas sin envolver se toman por el mango.
        answer: true
        explanation:
          en: Your fingers stay off the part that touches food or a guest's mouth.
          es: Tus dedos no tocan la parte que va a la comida o a la boca del cliente.
        section: 4-904.11(B)
      - statement:
          en: A full water glass is best carried by its rim.
          es: Un vaso lleno de agua se lleva mejor tomándolo por el borde.
        answer: false
        explanation:
          en: The guest drinks from the rim. Hold the base or the stem, or use a tray.
          es: El cliente bebe del borde. Tómalo por la base o el tallo, o usa una bandeja.
      - statement:
          en: Unwrapped rolls that a table did not touch can go to the next table.
          es: El pan sin envolver que una mesa no tocó puede servirse en la siguiente.
        answer: false
        explanation:
          en: You cannot know what touched them. Throw them out.
          es: No puedes saber qué lo tocó. Tíralo.
      - statement:
          en: A menu that offers rare burgers needs a written notice about undercooked food.
          es: Un menú con hamburguesas poco cocidas necesita un aviso escrito sobre ese riesgo.
        answer: true
        explanation:
          en: Undercooked animal foods need a written disclosure and a reminder of the risk.
          es: Los alimentos de origen animal poco cocidos deben señalarse por escrito, con una advertencia del riesgo.
        section: 3-603.11
      - statement:
          en: Clearing dirty plates calls for a handwash before you run food.
          es: Después de retirar platos sucios, toca lavarse las manos antes de llevar comida.
        answer: true
        explanation:
          en: Used plates carry saliva and germs, which your hands would pass to the next dish.
          es: Los platos usados tienen saliva y microbios que tus manos pasarían al siguiente plato.
      - statement:
          en: A guest going back to the buffet should reuse the same plate.
          es: Quien vuelve al bufé debe usar el mismo plato.
        answer: false
        explanation:
          en: A used plate can contaminate the serving spoons. Offer a clean one.
          es: Un plato usado puede contaminar las cucharas de servir. Ofrece uno limpio.
      - statement:
          en: A dish with no meat or fish can be described as vegan.
          es: Un plato sin carne ni pescado se puede describir como vegano.
        answer: false
        explanation:
          en: Vegan also rules out dairy, eggs and honey. Check with the kitchen.
          es: Vegano también excluye lácteos, huevo y miel. Consulta con la cocina.
      - statement:
          en: A medium-rare steak is redder inside than a medium-well one.
          es: Un corte término medio queda más rojo por dentro que uno tres cuartos.
        answer: true
        explanation:
          en: The longer a steak cooks, the less red it is. Describe the color when a guest is unsure.
          es: Cuanto más se cocina, menos rojo queda. Describe el color si el cliente tiene dudas.
  - title:
      en: Guests and floor safety
      es: Clientes y seguridad en el salón
    questions:
      - statement:
          en: The first step with a complaint is to explain what went wrong in the kitchen.
          es: Lo primero ante una queja es explicar qué falló en la cocina.
        answer: false
        explanation:
          en: Listen first, then apologize and fix it. An early explanation sounds like an excuse.
          es: Primero escucha; luego discúlpate y resuélvelo. Explicar de entrada suena a excusa.
      - statement:
          en: A good time to check on a table is a few bites into the meal.
          es: Un buen momento para revisar una mesa es tras los primeros bocados.
        answer: true
        explanation:
          en: By then guests know if something is wrong, and there is time to fix it.
          es: Para entonces ya saben si algo está mal y aún hay tiempo de arreglarlo.
      - statement:
          en: When the kitchen runs late, it is best to wait until guests ask about their food.
          es: Si la cocina se atrasa, es mejor esperar a que el cliente pregunte por su comida.
        answer: false
        explanation:
          en: Tell them early and give an honest estimate. Not knowing is worse than waiting.
          es: Avísale pronto y dale un tiempo realista. No saber molesta más que esperar.
      - statement:
          en: A choking guest who is coughing hard should be encouraged to keep coughing.
          es: A quien se atraganta y tose con fuerza hay que animarlo a seguir tosiendo.
        answer: true
        explanation:
          en: A strong cough can clear the airway. If they cannot cough, speak or breathe, call 911 and give first aid.
          es: Una tos fuerte puede despejar la garganta. Si no puede toser, hablar o respirar, llama al 911 y da primeros auxilios.
      - statement:
          en: A burn from a hot plate should be treated with ice.
          es: Una quemadura por un plato caliente debe tratarse con hielo.
        answer: false
        explanation:
          en: Ice damages burned skin. Use cool running water.
          es: El hielo daña la piel quemada. Usa agua fresca del grifo.
      - statement:
          en: The heaviest plates go near the center of a tray.
          es: Los platos más pesados van cerca del centro de la bandeja.
        answer: true
        explanation:
          en: Weight over your hand keeps the tray level as you unload it.
          es: El peso sobre tu mano mantiene la bandeja nivelada al descargarla.
      - statement:
          en: A wet towel protects your hand from a hot dish less than a dry one.
          es: Un trapo mojado protege menos de un plato caliente que uno seco.
        answer: true
        explanation:
          en: Water carries heat straight to your skin. Use a dry towel.
          es: El agua lleva el calor directo a la piel. Usa un trapo seco.
      - statement:
          en: A small grease fire in a pan is put out with a pitcher of water.
          es: Un fuego pequeño de grasa en un sartén se apaga con una jarra de agua.
        answer: false
        explanation:
          en: Water spreads burning grease. Turn off the heat and cover the pan with a metal lid.
          es: El agua esparce la grasa en llamas. Apaga la estufa y cubre el sartén con una tapa de metal.
