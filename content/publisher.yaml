website: https://example.com
contact: deportes@example.com
sample: true
name: Diario de Ejemplo
