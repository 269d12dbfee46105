title: {en: Closing checklist, es: Lista de cierre}
questions:
  - statement:
      en: Fryers are drained while the oil is still hot.
      es: Las freidoras se vacían mientras el aceite sigue caliente.
    answer: false
    explanation:
      en: Hot oil burns. Let it cool first, then drain and filter both fryers.
      es: El aceite caliente quema. Déjalo enfriar y luego vacía y filtra las dos freidoras.
  - statement:
      en: The walk-in temperature log is signed at close.
      es: El registro de temperatura del cuarto frío se firma al cierre.
    answer: true
    explanation:
      en: The closing cook writes down the reading and signs the log on the walk-in door.
      es: Quien cierra la cocina anota la lectura y firma el registro de la puerta.
  - statement:
      en: The line is mopped before the fryers are drained.
      es: El piso de la línea se trapea antes de vaciar las freidoras.
    answer: false
    explanation:
      en: Mop last, so that any spilled oil comes up too.
      es: Trapea al final, para limpiar también el aceite que se derrame.
  - statement:
      en: Two people count the cash drawer together.
      es: Dos personas cuentan juntas el efectivo de la caja.
    answer: true
    explanation:
      en: The closing server and the manager on duty both count and both sign.
      es: El mesero de cierre y el gerente de turno cuentan y firman.
  - statement:
      en: Leftover chowder goes into the walk-in in its stockpot.
      es: La sopa de almejas que sobra se guarda en su olla en el cuarto frío.
    answer: false
    explanation:
      en: A deep pot cools too slowly. Use shallow pans in an ice bath.
      es: Una olla honda se enfría muy lento. Usa bandejas bajas en un baño de hielo.
  - statement:
      en: The patio heaters are shut off at the propane tank.
      es: Los calentadores de la terraza se cierran desde el tanque de gas.
    answer: true
    explanation:
      en: The dial only stops the flame. Close the valve on each tank.
      es: La perilla solo apaga la llama. Cierra la válvula de cada tanque.
  - statement:
      en: The hoods are switched off at the same time as the grill.
      es: Las campanas se apagan al mismo tiempo que la parrilla.
    answer: false
    explanation:
      en: Leave the hoods running for 20 minutes while the grill cools.
      es: Deja las campanas encendidas 20 minutos mientras se enfría la parrilla.
  - statement:
      en: The last two people leave the building together.
      es: Las dos últimas personas salen juntas del local.
    answer: true
    explanation:
      en: Nobody locks up alone. Set the alarm and leave by the front door.
      es: Nadie cierra solo. Activen la alarma y salgan por la puerta principal.
