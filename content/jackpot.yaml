amount: 25000
updatedAt: 2026-06-10T09:00-04:00
howToEnter: Texto de ejemplo. Participar es gratis y no requiere ninguna compra. Aquí explica el periódico cómo hacerlo.
rules: |
  Bases de ejemplo. El periódico debe sustituirlas por las suyas antes de publicar.

  1. Organiza el concurso el periódico, que es su único responsable. Apple y Google no lo patrocinan ni participan en él de ninguna forma.
  2. Participar es gratis. No hace falta comprar nada, y una compra no aumenta las posibilidades de ganar.
  3. Pueden participar los mayores de 18 años. Aquí se indican el territorio, las fechas y la forma de inscribirse.
  4. Un marcador exacto vale 3 puntos, y acertar solo el ganador o el empate, 1. Cuenta la prórroga; los penales, no.
  5. Aquí se indican el premio, cómo se deshacen los empates y cómo se avisa a quien gane.
  6. Los pronósticos de la aplicación se quedan en el teléfono. Guardarlos no inscribe a nadie en el concurso.
sample: true
currency: USD
