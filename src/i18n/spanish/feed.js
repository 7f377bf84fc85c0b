export const feed = {
  feed: {
    refresh: 'Actualizar',
    replay: 'Repetición',
    loading: 'Cargando',
    offline: 'Sin conexión – actualizado {{when}}',
    stale: 'No se pudo actualizar – datos de {{when}}',
    updating: 'Actualizando – datos: {{when}}',
    recovered: 'Los marcadores y las noticias guardados estaban dañados y se descargan de nuevo.',
    crashed: { title: 'Algo salió mal', body: 'Tus pronósticos y ajustes están a salvo.' },
    unreachable: {
      title: 'Sin conexión',
      body: 'Esto aún no se ha descargado. Revisa tu conexión y vuelve a intentarlo.',
    },
    down: {
      title: 'El periódico no responde',
      body: 'Esto aún no se ha descargado. Vuelve a intentarlo en un momento.',
    },
    refused: { title: 'No disponible', body: 'El servidor del periódico no tiene esto por ahora.' },
    toast: {
      unreachable: 'No se pudo actualizar. Revisa tu conexión.',
      down: 'No se pudo actualizar. El periódico no responde.',
      refused: 'No se pudo actualizar. El servidor rechazó la solicitud.',
    },
  },
};
