amount: 25000
currency: USD
sample: true
updatedAt: 2026-06-10T09:00-04:00
