const { serve } = require('./serve');
const { createStandIn } = require('./standIn');

serve(createStandIn().answer, Number(process.env.PORT ?? 8090)).then(({ url }) => {
  console.log(`\nChannel Feed Reader is at ${url}`);
  console.log(
    'Its channels are invented. Try @benchnotes or https://youtu.be/slowloaf000, or the Suggested tab.',
  );
});
