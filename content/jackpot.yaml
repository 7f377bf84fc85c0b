amount: 25000
updatedAt: 2026-06-10T09:00-04:00
sample: true
currency: USD
