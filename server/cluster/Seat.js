/**
 * This server's place among those that share the database. The `checkpoints` table names the
 * owner of each site. Subclasses say how a server is known to be alive.
 */
export class Seat {
  /** Whether other servers can use this database, and whether any does now. */
  isShared = false;
  hasPeers = false;

  constructor(db, serverNo) {
    this.db = db;
    this.serverNo = serverNo;
  }

  /** A write on behalf of the sites that this server owns. */
  transaction(work) {
    return this.db.transaction().execute(work);
  }

  /**
   * Claims those of the sites that have no owner. Gives their ids as `claimed`, and in `owners` the
   * server of each site that still exists.
   */
  claimSites(siteIds) {
    const { serverNo } = this;
    return this.transaction(async (trx) => {
      // In one order, so that two servers that want the same sites cannot deadlock.
      const newCheckpoints = trx
        .selectFrom('sites')
        .select((eb) => ['id', eb.lit(serverNo).as('no'), eb.lit(0).as('a'), eb.lit(0).as('b')])
        .where('id', 'in', siteIds)
        .orderBy('id');
      const claimed = await trx
        .insertInto('checkpoints')
        .columns(['siteId', 'serverNo', 'sealedSeq', 'stateSeq'])
        .expression(newCheckpoints)
        .onConflict((conflict) =>
          conflict
            .column('siteId')
            .doUpdateSet({ serverNo })
            .where('checkpoints.serverNo', 'is', null),
        )
        .returning('siteId')
        .execute();
      const owned = await trx
        .selectFrom('checkpoints')
        .select(['siteId', 'serverNo'])
        .where('siteId', 'in', siteIds)
        .execute();
      return {
        claimed: claimed.map(({ siteId }) => siteId),
        owners: new Map(owned.map((row) => [row.siteId, row.serverNo])),
      };
    });
  }

  releaseSite(siteId) {
    return this.transaction((trx) =>
      trx.updateTable('checkpoints').set({ serverNo: null }).where('siteId', '=', siteId).execute(),
    );
  }

  async siteIdsWhere(comparison) {
    const rows = await this.db
      .selectFrom('checkpoints')
      .select('siteId')
      .where('serverNo', comparison, this.serverNo)
      .execute();
    return rows.map(({ siteId }) => siteId);
  }

  sitesElsewhere() {
    return this.siteIdsWhere('!=');
  }
}
