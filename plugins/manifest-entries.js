/** Puts an entry into a parsed manifest element, in place of any with the same tag and name. */
function setEntry(parent, tag, name, attributes, children) {
  const others = (parent[tag] ?? []).filter((entry) => entry.$['android:name'] !== name);
  parent[tag] = [...others, { $: { 'android:name': name, ...attributes }, ...children }];
}

/** Tells Gradle's manifest merger to drop an entry that a library declares. */
const removeLibraryEntry = (parent, tag, name) => setEntry(parent, tag, name, { 'tools:node': 'remove' });

module.exports = { removeLibraryEntry, setEntry };
