import type { MovementFamily } from '../movementFamily';

export const DELT_RAISE_FAMILIES: MovementFamily[] = [
  {
    pattern: 'lateralRaise',
    primaryMuscles: ['shoulders'],
    secondaryMuscles: ['traps'],
    variants: [
      {
        id: 'lateral-raise',
        name: 'Lateral Raise',
        equipment: 'dumbbell',
        cue: 'Lead with your elbows and stop at shoulder height.',
        aliases: ['Side Raise', 'Side Lateral Raise', 'Standing Lateral Raise'],
      },
      {
        id: 'seated-lateral-raise',
        name: 'Seated Lateral Raise',
        equipment: 'dumbbell',
        cue: 'Sit still and raise the weights out wide.',
      },
      {
        id: 'cable-lateral-raise',
        name: 'Cable Lateral Raise',
        equipment: 'cable',
        cue: 'Sweep your arm out and slightly forward without shrugging.',
        aliases: ['Single-Arm Cable Lateral Raise'],
      },
      {
        id: 'machine-lateral-raise',
        name: 'Machine Lateral Raise',
        equipment: 'machine',
        cue: 'Line your shoulders up with the pivots and push with your elbows.',
      },
      {
        id: 'band-lateral-raise',
        name: 'Band Lateral Raise',
        equipment: 'band',
        cue: 'Stand on the band and pause at shoulder height.',
      },
      {
        id: 'upright-row',
        name: 'Upright Row',
        equipment: 'barbell',
        cue: 'Take a wide grip and stop when your elbows reach shoulder height.',
      },
      {
        id: 'dumbbell-upright-row',
        name: 'Dumbbell Upright Row',
        equipment: 'dumbbell',
        cue: 'Pull your elbows up and out, no higher than your shoulders.',
      },
      {
        id: 'cable-upright-row',
        name: 'Cable Upright Row',
        equipment: 'cable',
        cue: 'Keep the handle close and your elbows above your wrists.',
      },
    ],
  },
  {
    pattern: 'frontRaise',
    primaryMuscles: ['shoulders'],
    secondaryMuscles: ['chest'],
    variants: [
      {
        id: 'front-raise',
        name: 'Front Raise',
        equipment: 'dumbbell',
        cue: 'Lift to eye level without rocking back.',
      },
      {
        id: 'cable-front-raise',
        name: 'Cable Front Raise',
        equipment: 'cable',
        cue: 'Face away from the pulley and lift with a long arm.',
      },
    ],
  },
  {
    pattern: 'rearDelt',
    primaryMuscles: ['shoulders'],
    secondaryMuscles: ['upperBack', 'traps'],
    variants: [
      {
        id: 'face-pull',
        name: 'Face Pull',
        equipment: 'cable',
        cue: 'Pull the rope to your eyes and spread its ends apart.',
        aliases: ['Rope Face Pull'],
      },
      {
        id: 'rear-delt-fly',
        name: 'Rear Delt Fly',
        equipment: 'dumbbell',
        cue: 'Hinge forward and sweep the weights out wide.',
        aliases: [
          'Reverse Fly',
          'Rear Delt Raise',
          'Rear Delt Reverse Fly',
          'Bent-Over Lateral Raise',
        ],
      },
      {
        id: 'cable-rear-delt-fly',
        name: 'Cable Rear Delt Fly',
        equipment: 'cable',
        cue: 'Cross the cables and open your arms at shoulder height.',
        aliases: ['Cable Reverse Fly', 'Cable Rear Delt Reverse Fly'],
      },
      {
        id: 'reverse-pec-deck',
        name: 'Reverse Pec Deck',
        equipment: 'machine',
        cue: 'Keep your chest on the pad and reach out to the sides.',
        aliases: ['Machine Rear Delt Fly', 'Machine Reverse Fly', 'Machine Rear Delt Reverse Fly'],
      },
      {
        id: 'band-pull-apart',
        name: 'Band Pull-Apart',
        equipment: 'band',
        cue: 'Stretch the band across your chest with straight arms.',
      },
      {
        id: 'band-face-pull',
        name: 'Band Face Pull',
        equipment: 'band',
        cue: 'Finish with your hands beside your ears.',
      },
      {
        id: 'prone-y-raise',
        name: 'Prone Y Raise',
        equipment: 'bodyweight',
        cue: 'Lie face down and lift your arms in a Y, thumbs up.',
      },
    ],
  },
];
