/** The images and article bodies that the browser holds for the app, as sorted `folder/name`. */
export const keptFiles = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('kept'));
    const keys = await resultOf(database.transaction('files').objectStore('files').getAllKeys());
    database.close();
    return keys.map((key) => key.join('/'));
  });

export const countKept = async (page, folder) =>
  (await keptFiles(page)).filter((file) => file.startsWith(`${folder}/`)).length;
