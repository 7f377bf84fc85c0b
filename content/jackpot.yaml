amount: 25000
updatedAt: 2026-06-10T09:00-04:00
howToEnter: Texto de ejemplo. Aquí explica el periódico cómo participar por el pote.
sample: true
currency: USD
