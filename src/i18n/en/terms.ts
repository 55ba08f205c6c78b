/** Asterisks in `paragraphs` and `experiment` enclose a variable. */
export const terms = {
  experiment: 'Experiment',
  tryIt: 'Try it',
  pages: {
    dudt: {
      title: 'How the flow is changing, right here',
      paragraphs: [
        'Pick one spot in the tank and keep watching it. The letter *u* stands for the velocity there: how fast the water moves, and which way. This term says how quickly that velocity is changing.',
        'It belongs to the spot, not to a drop of water. In a steady river it is zero everywhere, even though each drop speeds up and turns on its way downstream.',
        'It stands alone on the left of the equation because it is the result. Put the other four arrows head to tail and you get this one. When they cancel, the flow at that spot stays as it is.',
      ],
      experiment:
        'A column of water is let go, and the Lab pauses a moment later. At its foot, the time change arrow points down and away from the column: the flow there is gaining speed. Press Step and watch the speed climb.',
      figure: 'At one fixed spot, a short velocity arrow becomes a longer one. The time change is the difference.',
    },
    advection: {
      title: 'Water carries its own motion along',
      paragraphs: [
        'Moving water brings its velocity with it. If the water just upstream of a spot is faster, the flow at that spot is about to speed up, simply because the faster water arrives. Nothing has to push. That is advection.',
        'Direction gets carried too. Water going round a bend would travel straight on if it could, so there this arrow points to the outside of the bend. Pressure has to push inward to keep the water turning.',
        'The velocity *u* appears twice: once as the carrier and once as the thing carried. Double every speed and this term grows four times. That feedback is why fast flows break up into eddies and turbulence.',
      ],
      experiment:
        'The tank gets a hard stir, then the Lab pauses. The advection arrow points outward, away from the middle of the swirl. The pressure arrow leans inward to keep the water on its circle.',
      figure: 'Fast water upstream moves toward a spot where the water is slow, so the flow there speeds up.',
    },
    pressure: {
      title: 'A push toward lower pressure',
      paragraphs: [
        'The water around a drop presses on it from every side. If the pressure *p* is the same all round, the pushes cancel, however strong they are. Only a difference can move the drop.',
        'The symbol ∇*p* points the way pressure rises fastest. The minus sign turns it round, so the push is toward lower pressure. Dividing by the density *ρ* gives an acceleration: the same push does less to a denser liquid.',
        'In still water, pressure grows with depth. Each drop is pressed a little harder from below than from above, by exactly enough to carry its weight. That is what holds water up, and what makes boats float.',
      ],
      experiment:
        'Two probes sit in still water. The deeper one reads three times the pressure, yet both pressure arrows are the same length, and both cancel gravity. Change gravity and watch them keep up.',
      figure: 'A drop is pressed harder from below than from above, so the overall push is upward.',
    },
    viscosity: {
      title: 'Friction between neighboring layers',
      paragraphs: [
        'When layers of liquid slide past each other, they drag on each other. The faster layer is held back and the slower one is pulled along, so differences in velocity even out. Some of the motion turns into heat.',
        'The part ∇²*u* compares the velocity at a spot with the average all around it, and points toward that average. The number *ν*, said “nu”, sets how strongly the liquid responds. For honey it is thousands of times larger than for water.',
        'Thick is not the same as heavy: olive oil is far more viscous than water, yet floats on it. And liquid that all moves together feels no viscous drag, however fast it goes.',
      ],
      experiment:
        'A liquid as thick as honey streams past a sphere, with gravity off so that the smaller arrows show. Beside the sphere, the viscosity arrow points against the flow. Slide viscosity down to water and watch it vanish.',
      figure: 'A fast layer between two slow layers is dragged back, while the slow layers are pulled forward.',
    },
    gravity: {
      title: 'The same pull on every drop',
      paragraphs: [
        'Gravity is the simplest term. It pulls on every drop with the same acceleration, *g*, whether the drop is deep or shallow, racing or resting. On Earth that is 9.81 m/s² straight down. On the Moon it is about a sixth as much.',
        'If nothing pushes back, water falls just as a stone does, gaining 9.81 m/s of speed every second. In a tank the floor is in the way, so pressure builds up until it balances the pull.',
        'Gravity never pushes sideways. When a heap of water spreads out, gravity has raised the pressure under the heap, and that pressure does the spreading. Waves and sloshing are these two terms taking turns to win.',
      ],
      experiment:
        'A column of water is let go, and the Lab pauses as it starts to drop. At its top corner almost nothing pushes back, so the time change arrow nearly matches gravity. Choose the Moon, reset, and compare.',
      figure: 'Drops in the air, near the surface and near the floor all have the same downward arrow.',
    },
    divergence: {
      title: 'What flows in must flow out',
      paragraphs: [
        'Picture a tiny box anywhere under water. The divergence, ∇·*u*, compares the water leaving the box with the water entering it. Positive means more is leaving, so the water would spread thin. Negative means more is entering, so it would be squashed.',
        'Water barely squashes: at the bottom of this tank it shrinks by only a few parts in a million. So this second equation sets the divergence to zero everywhere.',
        'It is a rule, not a push, so it has no arrow. Pressure enforces it. Wherever water starts to crowd together, pressure rises just enough to steer it aside. That is also why water speeds up through a narrow gap.',
      ],
      experiment:
        'The column falls with pressure switched off, then the Lab pauses. At the floor ∇·*u* is far below zero, and the volume has shrunk. Turn the pressure solve back on under Controls, press Play, and the volume returns.',
      figure: 'Water enters a small box from the left and right, and just as much leaves through the top and bottom.',
    },
  },
  labels: {
    now: 'Now',
    later: 'A moment later',
    change: 'change',
    fastUpstream: 'Fast upstream',
    slowHere: 'Slow here',
    arrives: 'Faster water arrives',
    lowPressure: 'Low pressure',
    highPressure: 'High pressure',
    overallPush: 'Overall push',
    slow: 'Slow',
    fast: 'Fast',
    pulledAlong: 'Pulled along',
    heldBack: 'Held back',
    samePull: 'The same everywhere',
    inflow: 'In',
    outflow: 'Out',
  },
} as const;
