/** Who is playing after a team's events, and who has been replaced or sent off. */
export function pitchAfter(starterIds, events) {
  const onPitch = new Set(starterIds);
  const gone = new Set();
  for (const { type, playerId, relatedPlayerId } of events) {
    if (type === 'SUB' && playerId) onPitch.add(playerId);
    const leaving = { SUB: relatedPlayerId, RED: playerId }[type];
    if (!leaving) continue;
    onPitch.delete(leaving);
    gone.add(leaving);
  }
  return { onPitch, gone };
}
