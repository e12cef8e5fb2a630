/**
 * English lift words and their Spanish, Portuguese, French, German, Italian and Dutch equivalents,
 * lowercase and without accents. Model-written.
 */
export const LIFT_VOCABULARY: Record<string, string> = {
  '': 'a, al, alla, avec, com, con, de, del, em, en, la, met, mit, na, no',
  assisted:
    'asistida, asistido, assistida, assistido, assiste, assistee, assistees, assistita, assistite, unterstutzt, ondersteund',
  barbell: 'barra, barre, langhantel, bilanciere, halterstang',
  dumbbell: 'mancuerna, mancuernas, halter, halteres, haltere, kurzhantel, manubrio, manubri',
  machine: 'maquina, maschine, macchina',
  cable: 'polea, cabo, polia, poulie, kabel, kabelzug, cavo, cavi',
  ez: 'barra ez, barre ez, barra w, sz stange, bilanciere ez',
  weighted: 'con peso, com peso, leste, lestee, lestees, gewichtet',
  incline: 'inclinado, inclinada, inclinata',
  decline: 'declinado, declive, declinata',
  seated: 'sentado, assis, sitzend, seduto, zittend',
  standing: 'de pie, em pe, debout, stehend, in piedi, staand',
  lying: 'acostado, tumbado, deitado, allonge, liegend, sdraiato, liggend',
  'bench press':
    'press de banca, press banca, supino, developpe couche, bankdrucken, panca piana, panca, bankdrukken',
  'incline bench press': 'schragbankdrucken, developpe incline',
  'overhead press': 'press militar, developpe militaire, lento avanti',
  'shoulder press': 'press de hombros, desenvolvimento, schulterdrucken, presse epaules',
  squat: 'sentadilla, sentadillas, agachamento, kniebeuge, kniebeugen',
  front: 'frontal, delantera',
  'bulgarian split squat': 'sentadilla bulgara, agachamento bulgaro, split squat bulgare',
  deadlift:
    'peso muerto, levantamento terra, souleve de terre, kreuzheben, stacco da terra, stacco',
  romanian: 'rumano, romeno, roumain, rumanisches, rumeno',
  row: 'remo, remada, rowing, rudern, rematore',
  'bent over row': 'remo inclinado, remada curvada, vorgebeugtes rudern',
  'lat pulldown':
    'jalon al pecho, puxada alta, tirage poitrine, tirage vertical, latzug, lat machine',
  'pull up': 'dominada, dominadas, barra fixa, traction, tractions, klimmzug, klimmzuge, trazioni',
  'push up': 'flexiones, flexao, pompes, liegestutz, liegestutze, piegamenti, opdrukken',
  'leg press': 'press de piernas, prensa de piernas, presse a cuisses, beinpresse',
  'leg extension':
    'extension de pierna, extension de piernas, cadeira extensora, extension jambes, beinstrecken, beinstrecker',
  'leg curl': 'curl de pierna, curl de piernas, beinbeugen, beinbeuger',
  'calf raise': 'elevacion de gemelos, elevacao de panturrilha, extension mollets, wadenheben',
  'hip thrust': 'empuje de caderas, elevacao pelvica',
  lunge: 'zancada, zancadas, afundo, fentes, ausfallschritt, ausfallschritte, affondi',
  'lateral raise':
    'elevacion lateral, elevacion laterales, elevaciones laterales, elevacao lateral, elevation laterale, seitheben, alzate laterali',
  'bicep curl': 'rosca direta, bizepscurl, curl bicipiti',
  'hammer curl': 'curl martillo, rosca martelo, curl marteau, hammercurl',
  'triceps pushdown': 'triceps con polea, triceps na polia, trizepsdrucken',
  'chest fly': 'aperturas, crucifixo, ecarte, fliegende, croci',
  'face pull': 'tiron a la cara',
  plank: 'plancha, prancha, planche, gainage, unterarmstutz',
};
